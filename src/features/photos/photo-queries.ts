import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useServiceQuery } from '../../context/service-queries';
import { useServices } from '../../context/services-context';
import type { Photo } from '../../domain/projects/photo';
import { listPhotos } from '../../services/database/photos';
import { addPhotos, type AddPhotosResult, type PhotoSource } from '../../services/photos';

export function usePhotos(projectId: string): UseQueryResult<Photo[]> {
  return useServiceQuery(['photos', projectId], (services) => listPhotos(services, projectId));
}

export function useAddPhotos(
  projectId: string,
): UseMutationResult<AddPhotosResult, Error, PhotoSource> {
  const services = useServices();
  return useMutation({
    mutationFn: (source: PhotoSource) => addPhotos(services, projectId, source),
  });
}
