import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { IconButton, TextField, useLayout } from '../design';
import { typedGigabytes } from '../language/typed-number';
import { useFormat } from '../language/use-format';
import { amountAbove, amountBelow } from './amounts';

/** A number of gigabytes. On a wide window it stands between a minus and a plus. */
export function AmountField({ text, onChange }: { text: string; onChange: (text: string) => void }) {
  const { t } = useLingui();
  const { isWide, target, textScale } = useLayout();
  const format = useFormat();
  const amount = typedGigabytes(text) || 0;
  const padding = isWide ? target : 10;
  const stepTo = (next = amount) => onChange(format.decimal(next));

  return (
    <View>
      <TextField
        label={t`I need this many gigabytes`}
        hidesLabel
        value={text}
        inputMode="decimal"
        maxLength={12}
        selectTextOnFocus
        onChangeText={onChange}
        style={{
          flex: undefined,
          width: 44 * textScale + 2 * padding,
          paddingHorizontal: padding,
          textAlign: 'center',
          fontWeight: 600,
        }}
      />
      {isWide && (
        <>
          <IconButton
            icon={Minus}
            label={t`Fewer gigabytes`}
            onPress={() => stepTo(amountBelow(amount))}
            style={{ position: 'absolute', start: 0 }}
          />
          <IconButton
            icon={Plus}
            label={t`More gigabytes`}
            onPress={() => stepTo(amountAbove(amount))}
            style={{ position: 'absolute', end: 0 }}
          />
        </>
      )}
    </View>
  );
}
