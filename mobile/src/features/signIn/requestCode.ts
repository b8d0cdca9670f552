import { requestCodeRoute } from '@qris/core/api/auth';
import type { Api } from '../../api/createApi';
import { retryAtOf } from '../../api/waits';

/** Makes sure that a code is on its way, and says when another may be asked for. */
export async function requestCode(api: Api, phone: string): Promise<{ resendAt: string }> {
  try {
    return await api.call(requestCodeRoute, { body: { phone } });
  } catch (error) {
    // One went a moment ago and still works, though its reply was lost or the app has restarted since.
    const resendAt = retryAtOf(error, 'resend_too_soon');
    if (resendAt === undefined) {
      throw error;
    }
    return { resendAt };
  }
}
