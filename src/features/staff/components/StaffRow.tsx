import { Avatar, Badge, IconDisc, ListRow } from '../../../shared/components';
import type { StaffEntry } from '../services/staffEntries';

interface Props {
  entry: StaffEntry;
  /** A pressable row is drawn as a card. */
  onPress?(): void;
}

export default function StaffRow({ entry, onPress }: Props) {
  const { label, description, icon, badge } = entry;
  return (
    <ListRow
      isCard={Boolean(onPress)}
      hasChevron={false}
      title={label}
      subtitle={description}
      titleAccessory={badge && <Badge {...badge} />}
      leading={
        icon ? (
          <IconDisc icon={icon} tone="inProgress" />
        ) : (
          <Avatar name={label} />
        )
      }
      onPress={onPress}
    />
  );
}
