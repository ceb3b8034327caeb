import { useStore } from 'zustand';

import {
  BILLING_OUTCOMES,
  type FakeSettingsStore,
  MEDIA_FAULTS,
  POSITIONS,
  SOCIAL_SIGN_IN_OUTCOMES,
} from '../fakes/fakeSettings';
import { OptionGroup } from './OptionGroup';

const POSITIONS_BY_LABEL = new Map([...Object.entries(POSITIONS), ['no fix', null]]);

export function FakeSettingsControls({ store }: { store: FakeSettingsStore }) {
  const settings = useStore(store);
  const positionLabels = [...POSITIONS_BY_LABEL.keys()];

  return (
    <>
      <OptionGroup
        title="Media upload fault"
        options={MEDIA_FAULTS}
        selected={settings.mediaFault}
        onSelect={(mediaFault) => store.setState({ mediaFault })}
      />
      <OptionGroup
        title="Purchase outcome"
        options={BILLING_OUTCOMES}
        selected={settings.billingOutcome}
        onSelect={(billingOutcome) => store.setState({ billingOutcome })}
      />
      <OptionGroup
        title="Social sign-in outcome"
        options={SOCIAL_SIGN_IN_OUTCOMES}
        selected={settings.socialSignInOutcome}
        onSelect={(socialSignInOutcome) => store.setState({ socialSignInOutcome })}
      />
      <OptionGroup
        title="Location source"
        options={['fake', 'device']}
        selected={settings.usesDeviceLocation ? 'device' : 'fake'}
        onSelect={(source) => store.setState({ usesDeviceLocation: source === 'device' })}
      />
      <OptionGroup
        title="Fake location permission"
        options={['granted', 'denied', 'undetermined']}
        selected={settings.locationPermission}
        onSelect={(locationPermission) => store.setState({ locationPermission })}
      />
      <OptionGroup
        title="Fake position"
        options={positionLabels}
        selected={positionLabels.find((label) => POSITIONS_BY_LABEL.get(label) === settings.position)}
        onSelect={(label) => store.setState({ position: POSITIONS_BY_LABEL.get(label) ?? null })}
      />
      <OptionGroup
        title="Push provider"
        options={['reachable', 'unreachable']}
        selected={settings.isPushReachable ? 'reachable' : 'unreachable'}
        onSelect={(state) => store.setState({ isPushReachable: state === 'reachable' })}
      />
    </>
  );
}
