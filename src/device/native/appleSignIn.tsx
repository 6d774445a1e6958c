import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { StyleSheet } from 'react-native';
import type { AppleCredential, AppleSignInAdapter } from '../types';

function Button({ onPress }: { onPress: () => void }) {
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={Apple.AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={0}
      style={styles.button}
      onPress={onPress}
    />
  );
}

async function requestCredential(): Promise<AppleCredential | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await Apple.signInAsync({
      requestedScopes: [Apple.AppleAuthenticationScope.EMAIL, Apple.AppleAuthenticationScope.FULL_NAME],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode)
      throw new Error('The Apple credential has no identityToken or authorizationCode.');
    return { identityToken, authorizationCode, nonce, displayName: fullName?.givenName ?? undefined };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export const appleSignIn: AppleSignInAdapter = { Button, requestCredential };

const styles = StyleSheet.create({ button: { height: 52 } });
