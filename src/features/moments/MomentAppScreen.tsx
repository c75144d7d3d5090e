import { useLingui } from '@lingui/react/macro';
import { useRoute } from '@react-navigation/native';
import { AppList } from '../../ui/AppList';
import { Button } from '../../ui/Button';
import { useAppNavigation, type ScreenProps } from '../../ui/routes';
import { StackScreen } from '../../ui/Screen';
import { Loaded } from '../../ui/States';
import { useInstalledApps } from '../../ui/useInstalledApps';

/** Hands its choice back to the editor, which saves it. */
export function MomentAppScreen() {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const chosen = useRoute<ScreenProps<'MomentApp'>['route']>().params.targetPackage;
  const installed = useInstalledApps();
  const pick = (targetPackage: string | null) =>
    navigation.popTo('MomentEditor', { picked: { targetPackage } }, { merge: true });

  return (
    <StackScreen
      title={t`App to open`}
      scrolls={false}
      footer={
        chosen !== null && (
          <Button label={t`Open no app`} kind="secondary" onPress={() => pick(null)} />
        )
      }
    >
      <Loaded query={installed}>
        {(apps) => (
          <AppList
            role="radio"
            apps={apps}
            chosen={chosen === null ? [] : [chosen]}
            onChange={(app) => pick(app.packageName)}
          />
        )}
      </Loaded>
    </StackScreen>
  );
}
