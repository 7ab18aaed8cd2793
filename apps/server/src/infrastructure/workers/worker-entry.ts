import { ApiError, type ErrorCode, type ErrorDetails } from '@brf/contract/errors';

export interface TaskRequest {
  moduleUrl: string;
  exportName: string;
  taskArguments: unknown[];
}

/** Cloning an error drops its own fields, so an ApiError crosses the boundary as a `refusal`. */
export type TaskResponse<Output> =
  { output: Output } | { refusal: { code: ErrorCode; details: ErrorDetails } };

/** The entry point of a worker thread. */
export async function handleTaskRequest({
  moduleUrl,
  exportName,
  taskArguments,
}: TaskRequest): Promise<TaskResponse<unknown>> {
  const taskModule = await import(moduleUrl);
  try {
    return { output: await taskModule[exportName](...taskArguments) };
  } catch (error) {
    if (error instanceof ApiError) {
      return { refusal: { code: error.code, details: error.details } };
    }
    throw error;
  }
}
