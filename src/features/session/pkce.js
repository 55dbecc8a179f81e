import * as Crypto from 'expo-crypto';

/** Creates the secrets of one sign-in attempt, with an S256 challenge (RFC 7636). */
export async function createPkceRequest() {
  const codeVerifier = Crypto.randomUUID() + Crypto.randomUUID();
  const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  const codeChallenge = digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
  return { state: Crypto.randomUUID(), codeVerifier, codeChallenge };
}
