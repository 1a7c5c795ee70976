export const SANDBOX_SECRET_KEY = 'sandbox-secret-key';
export const SANDBOX_WEBHOOK_SECRET = 'sandbox-webhook-secret';
