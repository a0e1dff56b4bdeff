import { useLingui } from '@lingui/react/macro';
import type { Owner } from '../../model/app';
import {
  Card,
  Chevron,
  Column,
  Divider,
  NameText,
  Pair,
  PathText,
  Pressable,
  RiskBadge,
  SizeText,
  Text,
  useOpenSheet,
} from '../design';
import { useFormat } from '../language/use-format';
import type { Step } from '../plan/preflight-step';
import { APP_FILE_KINDS } from '../words/app-files';
import { useInlinePath } from '../words/use-inline-path';
import { AppFileSheet } from './app-file-sheet';

/** An app's files as one step of Guided Preflight, close enough together to be seen before the answer. */
export function AppStepCard({ app, step }: { app: Owner; step: Step }) {
  const { t } = useLingui();
  const format = useFormat();
  const inlinePath = useInlinePath();
  const openSheet = useOpenSheet();
  return (
    <Card style={{ paddingBottom: 0 }}>
      <Pair style={{ marginBottom: 14 }}>
        <Column style={{ flexShrink: 1 }}>
          {app.isLeftover && <Text variant="caption" color="text3">{t`Suspected app`}</Text>}
          <NameText name={app.appName} variant="title" level={3} numberOfLines={2} />
        </Column>
        <Column gap={4} align="flex-end" style={{ marginStart: 'auto' }}>
          <RiskBadge risk={step.maxRisk} />
          <SizeText bytes={step.totalBytes} variant="title" />
        </Column>
      </Pair>
      {step.items.map(({ owner = app, ...item }) => {
        const kind = t(APP_FILE_KINDS[owner.kind].name);
        return (
          <Column key={item.id}>
            <Divider />
            <Pressable
              label={[kind, format.size(item.sizeBytes), inlinePath(item.path)].join(', ')}
              aria-haspopup="dialog"
              onPress={() => openSheet(AppFileSheet, { file: { ...item, owner } })}
              style={{ flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8 }}
            >
              <Column grow>
                <Text weight={500}>{kind}</Text>
                <PathText path={item.path} variant="caption" muted wraps />
              </Column>
              <SizeText bytes={item.sizeBytes} />
              <Chevron />
            </Pressable>
          </Column>
        );
      })}
    </Card>
  );
}
