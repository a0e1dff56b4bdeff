import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import {
  Button,
  type Glyph,
  Icon,
  NameText,
  Pressable,
  RADIUS,
  Row,
  SizeText,
  Text,
  useLayout,
} from '../design';
import { Fact } from '../items/fact';
import { glyphOf } from '../items/node-icon';
import { displayName } from '../words/names';
import type { Browsing } from './use-disk-map';
import type { Inspected } from './use-inspector';

interface LargestInsideProps {
  node: Inspected;
  /** It is the folder on the map. */
  isOpen: boolean;
  browsing: Browsing;
}

export function LargestInside({ node: { id, largest, rest }, isOpen, browsing }: LargestInsideProps) {
  const { t } = useLingui();
  const { isTouch, target } = useLayout();
  const { count } = rest;
  const row = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: isTouch ? target : 26,
  } as const;
  if (largest.length === 0) return null;
  return (
    <>
      <Fact label={t`Largest inside`}>
        {!isOpen && <Button kind="link" chevron label={t`Open`} onPress={() => browsing.open(id)} />}
      </Fact>
      {largest.map((child) => {
        const name = displayName(child.name);
        return (
          <Pressable
            key={child.id}
            label={t`Inspect ${name}`}
            onPress={() => (isOpen ? browsing.select(child.id) : browsing.open(id, child.id))}
            style={[row, { marginHorizontal: -6, paddingHorizontal: 6, borderRadius: RADIUS.badge }]}
          >
            <Line icon={glyphOf(child)} bytes={child.sizeBytes}>
              <NameText name={child.name} color="text2" grow />
            </Line>
          </Pressable>
        );
      })}
      {count > 0 && (
        <Row style={row}>
          <Line icon={Ellipsis} bytes={rest.sizeBytes}>
            <Text color="text2" grow>{t`${plural(count, { one: '# more', other: '# more' })}`}</Text>
          </Line>
        </Row>
      )}
    </>
  );
}

function Line({ icon, bytes, children }: { icon: Glyph; bytes: number; children: ReactNode }) {
  return (
    <>
      <Icon icon={icon} size={14} />
      {children}
      {bytes > 0 && <SizeText bytes={bytes} width={0} />}
    </>
  );
}
