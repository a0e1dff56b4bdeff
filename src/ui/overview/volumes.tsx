import { Trans, useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import {
  Card,
  Column,
  Icon,
  Pending,
  Pressable,
  RADIUS,
  Row,
  Swatch,
  Text,
  type Usage,
  UsageFill,
  useLayout,
  useOpenSheet,
} from '../design';
import { useFormat } from '../language/use-format';
import { CATEGORY_NAMES } from '../words/categories';
import { NotScannedSheet } from './not-scanned-sheet';
import { ranked, useVolumes, useVolumesQuery, type Volume } from './use-volumes';

/** A used/free bar for each volume. */
export function Volumes() {
  const { isWide } = useLayout();
  const query = useVolumesQuery();
  const volumes = useVolumes();
  if (!query.data) return <Pending query={query} />;
  return volumes.map((volume) => {
    const Summary = volume.totalBytes === 0 ? UnmeasuredVolume : isWide ? WideVolume : PhoneVolume;
    return <Summary key={volume.id} volume={volume} isOnlyOne={volumes.length === 1} />;
  });
}

interface VolumeProps {
  volume: Volume;
  isOnlyOne: boolean;
}

function WideVolume({ volume, isOnlyOne }: VolumeProps) {
  const { t } = useLingui();
  const { free, used, scanned, ofTotalOnVolume } = useFigures(volume);
  return (
    <Column gap={12} style={{ marginBottom: 8 }}>
      <Row wrap align="baseline" style={{ columnGap: 10, marginBottom: 4 }}>
        <Text variant={isOnlyOne ? 'display' : 'figure'} level={2}>{t`${free} free`}</Text>
        <Text variant="heading" weight={400} color="text3" style={{ flexGrow: 1 }}>
          {ofTotalOnVolume}
        </Text>
        {volume.scannedBytes > 0 && (
          <Text color="text2">
            <Trans>
              <Text weight={600} color="text">
                {used} used
              </Text>{' '}
              · {scanned} of it scanned
            </Trans>
          </Text>
        )}
      </Row>
      <UsageBar volume={volume} height={isOnlyOne ? 32 : 24} />
      <Row wrap style={{ columnGap: 20, rowGap: 6 }}>
        {ranked(volume.categorySums).map(({ category }) => (
          <Key key={category} usage={category} label={t(CATEGORY_NAMES[category])} />
        ))}
        <Row gap={20} style={{ marginStart: 'auto' }}>
          <NotScannedKey volume={volume} />
          <Key usage="free" label={t({ message: 'Free', context: 'disk space' })} bytes={volume.freeBytes} />
        </Row>
      </Row>
    </Column>
  );
}

function PhoneVolume({ volume, isOnlyOne }: VolumeProps) {
  const { t } = useLingui();
  const { free, ofTotal, ofTotalOnVolume } = useFigures(volume);
  const isScanned = volume.scannedBytes > 0;
  return (
    <Card gap={12}>
      <Row wrap align="baseline" style={{ columnGap: 8 }}>
        <Text variant="figure" level={2}>{t`${free} free`}</Text>
        <Text color="text3">{isOnlyOne ? ofTotal : ofTotalOnVolume}</Text>
      </Row>
      <UsageBar volume={volume} height={24} />
      <Row wrap justify="space-between" style={{ columnGap: 12 }}>
        {isScanned && <Key label={t`Scanned`} bytes={volume.scannedBytes} />}
        <NotScannedKey volume={volume} />
        {!isScanned && <Key usage="free" label={t({ message: 'Free', context: 'disk space' })} />}
      </Row>
    </Card>
  );
}

function UnmeasuredVolume({ volume }: VolumeProps) {
  const { t } = useLingui();
  const { scanned, name } = useFigures(volume);
  return (
    <Card gap={4}>
      <Text variant="title" level={2}>{t`${scanned} scanned on ${name}`}</Text>
      <Text color="text3">{t`The system does not say how much is free there.`}</Text>
    </Card>
  );
}

function useFigures(volume: Volume) {
  const { t } = useLingui();
  const { size } = useFormat();
  const [name, total] = [volume.name, size(volume.totalBytes)];
  return {
    name,
    total,
    free: size(volume.freeBytes),
    used: size(volume.usedBytes),
    scanned: size(volume.scannedBytes),
    ofTotal: t({ message: `of ${total}`, context: 'after “20 GB free”' }),
    ofTotalOnVolume: t({ message: `of ${total} on ${name}`, context: 'after “20 GB free”' }),
  };
}

function UsageBar({ volume, height }: { volume: Volume; height: number }) {
  const { t } = useLingui();
  const openSheet = useOpenSheet();
  const { used, total } = useFigures(volume);
  const parts: { category: Usage; bytes: number }[] = [
    ...ranked(volume.categorySums),
    { category: 'not_scanned', bytes: volume.notScannedBytes },
    { category: 'free', bytes: volume.freeBytes },
  ];
  return (
    <Row
      accessible
      role="img"
      aria-label={t`${used} of ${total} used`}
      gap={2}
      style={{ borderRadius: RADIUS.button, overflow: 'hidden' }}
    >
      {parts.map(
        ({ category, bytes }) =>
          bytes > 0 && (
            // The legend has the same button for keyboards and screen readers.
            <View
              key={category}
              onStartShouldSetResponder={() => category === 'not_scanned'}
              onResponderRelease={() => openSheet(NotScannedSheet, { volume })}
              style={{
                flexGrow: bytes,
                flexBasis: 0,
                minWidth: 3,
                cursor: category === 'not_scanned' ? 'pointer' : 'auto',
              }}
            >
              <UsageFill usage={category} style={{ height }} />
            </View>
          ),
      )}
    </Row>
  );
}

function Key({ usage, label, bytes }: { usage?: Usage; label: string; bytes?: number }) {
  const format = useFormat();
  return (
    // Without a figure it only explains a colour.
    <Row accessible aria-hidden={bytes === undefined} gap={6}>
      {usage && <Swatch category={usage} />}
      <Text variant="caption" color="text2">
        {label}
      </Text>
      {bytes !== undefined && (
        <Text variant="caption" weight={500}>
          {format.size(bytes)}
        </Text>
      )}
    </Row>
  );
}

function NotScannedKey({ volume }: { volume: Volume }) {
  const { t } = useLingui();
  const { target } = useLayout();
  const format = useFormat();
  const openSheet = useOpenSheet();
  return (
    <Pressable
      label={`${t`Not scanned`}, ${format.size(volume.notScannedBytes)}`}
      onPress={() => openSheet(NotScannedSheet, { volume })}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        minHeight: target,
        marginVertical: 8 - target / 2,
        marginHorizontal: -6,
        paddingHorizontal: 6,
        borderRadius: RADIUS.button,
      }}
    >
      <Key usage="not_scanned" label={t`Not scanned`} bytes={volume.notScannedBytes} />
      <Icon icon={Info} size={14} color="link" />
    </Pressable>
  );
}
