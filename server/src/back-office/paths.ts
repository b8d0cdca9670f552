export const BACK_OFFICE_PATH = '/back-office';

export const paths = {
  signIn: `${BACK_OFFICE_PATH}/sign-in`,
  signOut: `${BACK_OFFICE_PATH}/sign-out`,
  review: `${BACK_OFFICE_PATH}/review`,
  merchants: `${BACK_OFFICE_PATH}/merchants`,
  cases: `${BACK_OFFICE_PATH}/cases`,
  reconciliation: `${BACK_OFFICE_PATH}/reconciliation`,
  programs: `${BACK_OFFICE_PATH}/programs`,
  soundboxes: `${BACK_OFFICE_PATH}/soundboxes`,
  audit: `${BACK_OFFICE_PATH}/audit`,
};

export function merchantPath(id: string): string {
  return `${paths.merchants}/${id}`;
}
