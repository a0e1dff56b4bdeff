import { useLingui } from '@lingui/react/macro';
import type { Obstacle } from '../../model/obstacle';
import { useDevice } from '../api/use-device';
import { Button, Column, Row, Text } from '../design';
import { useItemActions } from '../items/use-item-actions';
import { dotted } from '../words/counts';
import { obstacleText } from '../words/obstacles';
import type { AppFile } from './groups';

/** Says why an app cannot be removed from here, before anything is planned or paid for, and who can remove it. */
export function Immovable({ bundle, obstacle }: { bundle: AppFile; obstacle: Obstacle }) {
  const { t } = useLingui();
  const { platform } = useDevice();
  const { reveal, copyPath } = useItemActions(bundle);
  return (
    <Row wrap gap={8}>
      <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 240 }}>
        <Text variant="caption" weight={600}>
          {dotted(t`It cannot be removed from here`, t(obstacleText({ error: obstacle })))}
        </Text>
        <Text variant="caption" color="text2">
          {platform === 'macos'
            ? t`Move it to the Trash in Finder, which can ask for your password. Then come back for its files.`
            : t`Remove it in your file manager. Then come back for its files.`}
        </Text>
      </Column>
      <Button {...(reveal ?? copyPath)} />
    </Row>
  );
}
