import { useApiRequest } from './api';

export function useChangePassword() {
  return useApiRequest('changePassword');
}

export function useRequestPasswordReset() {
  return useApiRequest('requestPasswordReset');
}

export function useConfirmPasswordReset() {
  return useApiRequest('confirmPasswordReset');
}
