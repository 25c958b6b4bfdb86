import { useTranslation } from 'react-i18next';
import type { User } from '../../../shared/api';
import {
  Avatar,
  Card,
  Grid,
  LabeledValue,
  ListRow,
} from '../../../shared/components';

interface Props {
  user: User;
  departmentName: string | undefined;
  serverUrl: string;
}

export default function AccountCard({
  user,
  departmentName,
  serverUrl,
}: Props) {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Card>
      <ListRow
        leading={<Avatar name={user.displayName} size={48} />}
        title={user.displayName}
        subtitle={user.email}
      />
      <Grid>
        {user.role && (
          <LabeledValue
            label={t('role')}
            value={t(`common:role.${user.role}`)}
          />
        )}
        {departmentName && (
          <LabeledValue label={t('department')} value={departmentName} />
        )}
      </Grid>
      <LabeledValue label={t('server')} value={serverUrl} />
    </Card>
  );
}
