import { useLingui } from '@lingui/react/macro';
import Ear from 'lucide-react-native/icons/ear';
import { StyleSheet, View } from 'react-native';
import { mayLock } from '../../rules/permissions';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { useAppNavigation } from '../../ui/routes';
import { StackScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { ErrorState, LoadingState } from '../../ui/States';
import { Text } from '../../ui/Text';
import { usePermissions, type AllPermissions } from '../../ui/usePermissions';
import { Help } from './Help';
import { ServiceTrouble } from './ServiceTrouble';
import { Standing } from './Standing';
import { useAsks } from './useAsks';

export function PermissionsScreen() {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const { status, failed, refresh } = usePermissions();
  return (
    <StackScreen
      title={t`Permissions`}
      footer={
        status &&
        mayLock(status) && (
          <Button label={t`Try a practice lock`} onPress={() => navigation.navigate('Practice')} />
        )
      }
    >
      {status && <Permissions status={status} refresh={refresh} />}
      {!status && (failed ? <ErrorState onRetry={refresh} /> : <LoadingState />)}
    </StackScreen>
  );
}

function Permissions({ status, refresh }: { status: AllPermissions; refresh: () => void }) {
  const { t } = useLingui();
  const { asks, sheet } = useAsks(status, refresh);
  const next = asks.find((ask) => !ask.granted);
  return (
    <>
      <ServiceTrouble status={status} />
      {asks.map((ask) => (
        <Card key={ask.name} role="group" aria-label={ask.name}>
          <View style={styles.header}>
            <Icon icon={ask.icon} colour="action" size={28} />
            <View style={styles.name}>
              <Text variant="label">{ask.name}</Text>
              <Standing ask={ask} />
            </View>
          </View>
          {!ask.granted && <Text variant="caption">{ask.why}</Text>}
          <Button kind={ask === next ? 'primary' : 'secondary'} {...ask.button} />
        </Card>
      ))}
      {status.screenReaderOn && (
        <Banner
          icon={Ear}
          tone="action"
          title={t`A screen reader is on`}
          message={t`The ghost offers it Lock and Unlock actions. Some swipes can get past the lock while it runs.`}
        />
      )}
      <Section title={t`If you get stuck`}>
        <Help status={status} />
      </Section>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1, gap: 4 },
});
