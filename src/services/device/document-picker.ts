import { getDocumentAsync } from 'expo-document-picker';

export async function pickDocument(): Promise<string | null> {
  // Some phones do not offer a zip file under its MIME type.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  return assets?.[0]?.uri ?? null;
}
