import { useLingui } from '@lingui/react/macro';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useController, type Control } from 'react-hook-form';
import type { MomentDraft } from '../../rules/moments';
import { AppIcon } from '../../ui/AppIcon';
import { Card } from '../../ui/Card';
import { useAppNavigation } from '../../ui/routes';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useTargetApps } from './useTargetApps';

export function TargetAppField({ control }: { control: Control<MomentDraft> }) {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const targetPackage = useController({ control, name: 'targetPackage' }).field.value;
  const app = useTargetApps()(targetPackage);
  const choose = () => navigation.navigate('MomentApp', { targetPackage });

  return (
    <Section title={t`App to open`}>
      <Card rows>
        {app?.gone === false ? (
          <Row
            leading={<AppIcon packageName={app.packageName} label={app.label} />}
            label={app.label}
            detail={t`Opens as the moment starts.`}
            onPress={choose}
          />
        ) : (
          <Row
            icon={LayoutGrid}
            label={app?.label ?? t`No app`}
            detail={app ? t`Choose another, or none.` : t`Locks whatever you were last using.`}
            onPress={choose}
          />
        )}
      </Card>
    </Section>
  );
}
