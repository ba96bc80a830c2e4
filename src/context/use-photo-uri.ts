import { getPhotoPath } from '../services/photo-files';
import { useServices } from './services-context';

export function usePhotoUri(fileName: string): string {
  return useServices().fileStorage.getUri(getPhotoPath(fileName));
}
