import { isOnSale } from '@money-transfer/core/business/terms';
import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/layout/ListRow';
import { Page } from '../../components/layout/Page';
import { Panel } from '../../components/layout/Panel';
import { Section } from '../../components/layout/Section';
import { useBiometricSetting } from '../../hooks/settings/useBiometricSetting';
import { useFeatures } from '../../navigation/feature';
import { goTo } from '../../navigation/routes';
import { useBusiness } from '../../stores/business';
import { PendingResetWarning } from '../auth/PendingResetWarning';
import { PIN_NAMES, PIN_TITLES } from '../auth/pinPrompts';
import { SignOutDialog } from '../auth/SignOutDialog';
import { BiometricsRow } from './BiometricsRow';
import { FreezeRow } from './FreezeRow';
import { Identity } from './Identity';
import { ThemeRow } from './ThemeRow';

export function Settings(): ReactElement {
  const business = useBusiness();
  const featureRows = useFeatures()
    .flatMap(({ settingsRows = [] }) => settingsRows)
    .filter(({ soldAs }) => !soldAs || isOnSale(business, soldAs));
  const biometricKind = useBiometricSetting().setting?.kind;
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Page title="Settings">
      <Identity />
      <PendingResetWarning />
      <Panel ruled>
        <ListRow icon="user" title="Profile" onPress={() => goTo('Profile')} />
        {featureRows.map(({ Row }, index) => (
          <Row key={index} />
        ))}
        <ThemeRow />
      </Panel>
      <Section title="Security">
        <Panel ruled>
          {biometricKind && <BiometricsRow kind={biometricKind} />}
          <ListRow icon="sliders" title="Limits" onPress={() => goTo('OwnLimits')} />
          <ListRow icon="activity" title="Security activity" onPress={() => goTo('SecurityLog')} />
          {PIN_NAMES.map((name) => (
            <ListRow
              key={name}
              icon={name === 'signInPin' ? 'lock' : 'shield'}
              title={`Change ${PIN_TITLES[name]}`}
              onPress={() => goTo('PinReplacement', { name })}
            />
          ))}
          <ListRow icon="key" title="Change password" onPress={() => goTo('NewPassword')} />
          <ListRow
            icon="rotate-ccw"
            title="Forgot a PIN or password"
            onPress={() => goTo('ForgottenSecret')}
          />
          <FreezeRow />
        </Panel>
      </Section>
      <Panel ruled>
        <ListRow icon="user-x" title="Close account" onPress={() => goTo('AccountClosing')} />
        <ListRow
          icon="log-out"
          title="Sign out"
          destructive
          trailing={null}
          onPress={() => setIsSigningOut(true)}
        />
      </Panel>
      <SignOutDialog visible={isSigningOut} onCancel={() => setIsSigningOut(false)} />
    </Page>
  );
}
