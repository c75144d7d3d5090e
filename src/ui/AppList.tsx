import { useLingui } from '@lingui/react/macro';
import { memo, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import type { InstalledApp } from '../ports/launcher';
import { appSearch } from '../rules/apps';
import { AppIcon } from './AppIcon';
import { Ghost } from './art/Ghost';
import { CheckRow } from './Row';
import { EmptyState } from './States';
import { TextField } from './TextField';

export interface ListedApp extends InstalledApp {
  detail?: string;
}

interface Choosing {
  role: 'radio' | 'checkbox';
  onChange: (app: InstalledApp, chosen: boolean) => unknown;
}

interface Props extends Choosing {
  apps: ListedApp[];
  /** Package names. */
  chosen: string[];
}

/** The phone's apps under a search field. It scrolls by itself. */
export function AppList({ apps, chosen, ...choosing }: Props) {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  const wanted = useDeferredValue(typed);
  // Only those chosen before the list opened lead it, so that no row moves from under a finger.
  const [leading] = useState(() => new Set(chosen));
  const search = useMemo(() => appSearch(apps), [apps]);
  const found = useMemo(() => {
    const matches = search(wanted);
    const leads = (app: InstalledApp) => leading.has(app.packageName);
    return [...matches.filter(leads), ...matches.filter((app) => !leads(app))];
  }, [search, wanted, leading]);

  return (
    <>
      <TextField
        label={t`Search apps`}
        value={typed}
        onChangeText={setTyped}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Results apps={found} chosen={chosen} {...choosing} />
    </>
  );
}

const Results = memo(function Results({ apps, chosen, ...choosing }: Props) {
  const { t } = useLingui();
  const list = useRef<FlatList<ListedApp>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [apps.length]);

  return (
    <FlatList
      ref={list}
      data={apps}
      extraData={chosen}
      keyExtractor={(app) => app.packageName}
      renderItem={({ item }) => (
        <AppRow app={item} checked={chosen.includes(item.packageName)} {...choosing} />
      )}
      // The default keeps 21 screens of rows, and a keystroke would replace them all.
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <EmptyState
          picture={<Ghost pose="searching" size={120} />}
          title={t`No app found`}
          message={t`Try fewer letters, or install the app first.`}
        />
      }
    />
  );
});

const AppRow = memo(function AppRow(props: Choosing & { app: ListedApp; checked: boolean }) {
  const { role, checked, onChange } = props;
  const { detail, ...app } = props.app;
  return (
    <CheckRow
      role={role}
      label={app.label}
      detail={detail}
      leading={<AppIcon {...app} size={44} />}
      checked={checked}
      onPress={() => onChange(app, !checked)}
    />
  );
});
