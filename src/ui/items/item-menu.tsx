import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { IconButton, Menu } from '../design';
import { displayName } from '../words/names';
import { type Item, useItemActions } from './use-item-actions';

/** Reveal, Quick Look, Copy path and Always keep, for any row. */
export const ItemMenu = memo(function ItemMenu({ node }: { node: Item }) {
  const { t } = useLingui();
  const name = displayName(node.name);
  const items = Object.values(useItemActions(node)).filter((item) => item !== undefined);
  return (
    <Menu title={name} items={items}>
      {(trigger) => <IconButton {...trigger} icon={Ellipsis} label={t`More for ${name}`} />}
    </Menu>
  );
});
