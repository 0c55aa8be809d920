import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** An Android build keeps its assets inside the APK; `downloadAsync` copies one to a file. */
export async function readAssetBase64(assetModule: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`Asset "${name}" has no localUri after downloadAsync.`);
  return new File(localUri).base64();
}
