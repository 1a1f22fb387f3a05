import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormGroup from '../../components/FormGroup';
import SegmentedControl from '../../components/SegmentedControl';
import { useUserField } from '../../hooks/account/useUserField';
import { ROLES } from '../../shared/contract/accounts';

export default function RoleSwitch(): ReactElement {
  const { t } = useTranslation();
  const [role, setRole] = useUserField('role');
  return (
    <FormGroup label={t('profile.role.label')} hint={t('profile.role.hint')}>
      <SegmentedControl
        label={t('profile.role.label')}
        options={ROLES.map(value => ({ value, label: t(`common.role.${value}`) }))}
        value={role}
        onChange={setRole}
      />
    </FormGroup>
  );
}
