import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice, ProblemNotice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/components/ui/useAction';
import { useConnection, useGaugebook, useProfiles } from '@/context/GaugebookContext';
import { isProtected, type Profile } from '@/models/profile';

type Method = 'password' | 'sso';

interface Props {
  /** Whose password is being asked for, if they are on this phone already. */
  profile?: Profile;
  onSignedIn?(): void;
}

export function SignInForm({ profile, onSignedIn }: Props): ReactNode {
  const { accounts } = useGaugebook();
  const ssoOffered = useConnection(({ server }) => server?.sso);
  const switching = useProfiles(({ activeId }) => !!profile && profile.id !== activeId);
  const passwordInput = useRef<TextInput>(null);
  const [email, setEmail] = useState(profile?.email ?? '');
  const [password, setPassword] = useState('');
  const [passwordShown, setPasswordShown] = useState(false);
  const [tried, setTried] = useState<Method>();

  const signIn = useAction(async (method: Method) => {
    setTried(method);
    if (method === 'password' && !(email.trim() && password)) return;
    const outcome = await (method === 'sso'
      ? accounts.signInWithSso()
      : accounts.signIn({ email: email.trim(), password }));
    if (outcome === 'done') onSignedIn?.();
  });

  return (
    <>
      {profile &&
        (switching && isProtected(profile) ? (
          <Notice
            icon="lock"
            title="This profile is protected"
            detail={`Sign in to carry on as ${profile.displayName}.`}
          />
        ) : (
          <Notice
            tone="warning"
            icon="clock"
            title="Your session has ended"
            detail="Sign in again to carry on. Your work is kept."
          />
        ))}
      <TextField
        label="Email"
        value={email}
        onChangeText={setEmail}
        error={tried === 'password' && !email.trim() ? 'Enter your email' : null}
        onSubmitEditing={() => passwordInput.current?.focus()}
        submitBehavior="submit"
        inputMode="email"
        enterKeyHint="next"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        ref={passwordInput}
        label="Password"
        value={password}
        onChangeText={setPassword}
        error={tried === 'password' && !password ? 'Enter your password' : null}
        onSubmitEditing={() => signIn.run('password')}
        secureTextEntry={!passwordShown}
        autoFocus={switching}
        enterKeyHint="go"
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <IconButton
            icon={passwordShown ? 'eye-off' : 'eye'}
            label={passwordShown ? 'Hide password' : 'Show password'}
            onPress={() => setPasswordShown(!passwordShown)}
          />
        }
      />
      <ProblemNotice problem={signIn.problem} />
      <Button
        label="Sign in"
        busy={signIn.busy && tried === 'password'}
        onPress={() => signIn.run('password')}
      />
      {ssoOffered && (
        <Button
          label="Single sign-on"
          icon="key"
          variant="outline"
          busy={signIn.busy && tried === 'sso'}
          onPress={() => signIn.run('sso')}
        />
      )}
    </>
  );
}
