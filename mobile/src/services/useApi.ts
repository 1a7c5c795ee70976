import { useRuntime } from '../runtime/useRuntime';
import type { ApiClient } from './apiClient';

export function useApi(): ApiClient {
  return useRuntime().api;
}
