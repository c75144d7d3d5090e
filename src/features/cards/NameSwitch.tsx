import { useLingui } from '@lingui/react/macro';
import { useData } from '../../data/react';
import type { Child } from '../../rules/children';
import { Card } from '../../ui/Card';
import { useAppNavigation } from '../../ui/routes';
import { Row, SwitchRow } from '../../ui/Row';

/** One setting for every card. */
export function NameSwitch({ child, shown }: { child: Child; shown: boolean }) {
  const { t } = useLingui();
  const { commands } = useData();
  const navigation = useAppNavigation();
  return (
    <Card rows>
      <SwitchRow
        label={t`Show first name`}
        value={shown}
        onChange={(showFirstName) => commands.changeSettings({ showFirstName })}
      />
      {shown && child.isDefault && (
        <Row
          label={t`Add your child’s name`}
          detail={t`There is no name to show yet.`}
          onPress={() => navigation.navigate('ChildEditor', { childId: child.id })}
        />
      )}
    </Card>
  );
}
