import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { problemOf } from '../api/client';
import { Button, Icon, RADIUS, Row, Text, useLayout, useTheme } from '../design';
import { useProblemText } from '../words/use-problem-text';

/** Why a request failed. It stays in view, unlike a notice. */
export function Failure({ error }: { error: unknown }) {
  const { colors } = useTheme();
  const problemText = useProblemText();
  if (!error) return null;
  return (
    <Row
      role="alert"
      aria-live="assertive"
      gap={10}
      style={{ width: '100%', padding: 12, borderRadius: RADIUS.button, backgroundColor: colors.mediumBg }}
    >
      <Icon icon={problemOf(error)?.code === 'offline' ? WifiOff : CircleAlert} color="medium" />
      <Text color="medium" weight={500} grow>
        {problemText(error)}
      </Text>
    </Row>
  );
}

interface RequestFooterProps {
  request: { error: unknown; isPending: boolean };
  label: string;
  onPress: () => void;
  /** The lesser buttons. */
  children?: ReactNode;
}

/** The footer of a sheet whose main button asks the purchase server. Without an answer it becomes a retry. */
export function RequestFooter({ request, label, onPress, children }: RequestFooterProps) {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const code = problemOf(request.error)?.code;
  const isUnanswered = code === 'server_unavailable' || code === 'payment_pending';
  return (
    <>
      <Failure error={request.error} />
      {isWide && children}
      <Button
        kind="primary"
        large={!isWide}
        label={isUnanswered ? t`Retry` : label}
        busy={request.isPending}
        onPress={onPress}
      />
      {!isWide && children}
    </>
  );
}
