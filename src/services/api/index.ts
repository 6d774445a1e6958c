export { api } from './client';
export { ApiError, getErrorMessage, getFieldErrorMessage, isApiError, isConnectionError } from './errors';
export type { FieldProblem, Problem } from './errors';
export { setFormErrors } from './formErrors';
export { getApiUrl } from './http';
export { resolveMediaUrl } from './mediaUrl';
export { cursorPagination, flattenPages } from './pagination';
export type { RequestBody, ResponseBody, Schemas } from './types';
export { uploadFiles } from './upload';
