import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Button, IconButton } from './button';
import { type Glyph, Icon } from './icon';
import { ListRow } from './list-row';
import { Menu } from './menu';
import type { ChoiceProps } from './segmented';

type SelectProps<Value> = ChoiceProps<Value> & { icon?: Glyph };

/** A button that shows the chosen option, and opens the others. */
export function Select<Value>({ label, icon, ...choice }: SelectProps<Value>) {
  const { items, chosen } = menuOf(choice);
  return (
    <Menu title={label} items={items}>
      {(trigger) => (
        <Button
          {...trigger}
          icon={icon}
          label={chosen ?? label}
          spokenLabel={chosen && `${label}, ${chosen}`}
        >
          <Icon icon={ChevronDown} size={14} color="text3" />
        </Button>
      )}
    </Menu>
  );
}

/** The same as a row of a `ListCard`. */
export function SelectRow<Value>({ label, icon, ...choice }: SelectProps<Value>) {
  const { items, chosen } = menuOf(choice);
  return (
    <Menu title={label} items={items}>
      {(trigger) => <ListRow {...trigger} icon={icon} title={label} value={chosen} />}
    </Menu>
  );
}

/** The same as an icon alone, which is tinted unless the first option is chosen. */
export function SelectIcon<Value>({ label, icon, ...choice }: Required<SelectProps<Value>>) {
  const { items, chosen = '' } = menuOf(choice);
  return (
    <Menu title={label} items={items}>
      {(trigger) => (
        <IconButton
          {...trigger}
          icon={icon}
          color={items[0].checked ? 'text2' : 'link'}
          label={`${label}, ${chosen}`}
        />
      )}
    </Menu>
  );
}

function menuOf<Value>({ options, value, onChange }: Omit<ChoiceProps<Value>, 'label'>) {
  const items = options.map((option) => ({
    ...option,
    checked: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return { items, chosen: items.find((item) => item.checked)?.label };
}
