import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  CreateArticleRequest,
  StaffArticle,
  UpdateArticleRequest,
} from '../../../src/api/schema';
import { api, readBody } from './client';

export function useArticlesQuery(municipalityId: string): UseQueryResult<StaffArticle[]> {
  const params = { query: { municipalityId } };
  return useQuery({
    queryKey: ['articles', params],
    queryFn: () => readBody(api.GET('/staff/articles', { params })),
  });
}

export function createArticle(body: CreateArticleRequest): Promise<StaffArticle> {
  return readBody(api.POST('/staff/articles', { body }));
}

export async function updateArticle(id: string, body: UpdateArticleRequest): Promise<void> {
  await readBody(api.PUT('/staff/articles/{id}', { params: { path: { id } }, body }));
}

export async function deleteArticle(id: string): Promise<void> {
  await readBody(api.DELETE('/staff/articles/{id}', { params: { path: { id } } }));
}

export async function createRisk(municipalityId: string, articleId: string): Promise<void> {
  const params = { path: { id: municipalityId } };
  await readBody(api.POST('/staff/municipalities/{id}/risks', { params, body: { articleId } }));
}

export async function deleteRisk(id: string): Promise<void> {
  await readBody(api.DELETE('/staff/risks/{id}', { params: { path: { id } } }));
}
