import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../../components/button';
import { Screen } from '../../../components/screen';
import { createLibraryChoice } from '../../../domain/steels/steel-choice';
import { RouteSteelLoader } from '../route-steel-loader';
import { UnknownSteelLink } from '../unknown-steel-link';
import { ResultList } from './result-list';

export function LibraryResultsScreen(): ReactNode {
  return (
    <RouteSteelLoader>
      {(steel) => (
        <Screen
          title={steel.grade}
          isScrollable={false}
          footer={<RecordButton steelId={steel.id} />}
        >
          <ResultList steel={createLibraryChoice(steel.id)} />
        </Screen>
      )}
    </RouteSteelLoader>
  );
}

export function OwnSteelScreen(): ReactNode {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  return (
    <Screen title={name} isScrollable={false} footer={<RecordButton steelText={name} />}>
      <ResultList steel={{ id: null, text: name }} footer={<UnknownSteelLink />} />
    </Screen>
  );
}

function RecordButton(params: { steelId: string } | { steelText: string }): ReactNode {
  return (
    <Button
      label="Record a heat treatment"
      onPress={() => router.navigate({ pathname: '/heat-treatments/new', params })}
    />
  );
}
