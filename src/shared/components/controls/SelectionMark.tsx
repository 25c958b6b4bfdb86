import Icon from '../base/Icon';

const icons = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
} as const;

interface Props {
  role: keyof typeof icons;
  isSelected: boolean;
}

export default function SelectionMark({ role, isSelected }: Props) {
  return (
    <Icon
      name={icons[role][isSelected ? 'selected' : 'unselected']}
      size={24}
      tone={isSelected ? 'link' : 'muted'}
    />
  );
}
