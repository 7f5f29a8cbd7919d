const NO_ANSWER = "We couldn't reach the server. Check your connection and try again.";
const UNEXPECTED = 'Something went wrong on our side. Please try again.';

/** Every failed call, in one shape. `message` is fit to show. */
export class ApiError extends Error {
  constructor({ status = 0, code, message, fields = {}, id }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    /** What an earlier request with the same key, but other details, made or changed. */
    this.earlierId = code === 'idempotency_key_reused' ? id : undefined;
    this.isNetwork = status === 0;
    /** Neither a yes nor a no came, so the request may have been carried out. */
    this.mayHaveArrived = this.isNetwork || status >= 500;
    /** Sending the same request again later may work. */
    this.isTemporary = [0, 401, 408, 429].includes(status) || status >= 500;
  }
}

export const networkError = () => new ApiError({ code: 'network', message: NO_ANSWER });

export function toApiError({ response }) {
  if (!response) return networkError();
  const { code = 'unexpected', message = UNEXPECTED, fields, id } = response.data ?? {};
  return new ApiError({ status: response.status, code, message, fields, id });
}
