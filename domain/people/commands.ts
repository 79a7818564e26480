import { deactivateUser, reactivateUser } from './activation';
import { inviteUser, resendInvitation, retryAccountSetup } from './invitations';
import { resetMfa } from './resetMfa';
import { setUserRole } from './setUserRole';
import { updateProvider } from './updateProvider';
import { updateUser } from './updateUser';

export const peopleCommands = {
  deactivateUser,
  inviteUser,
  reactivateUser,
  resendInvitation,
  resetMfa,
  retryAccountSetup,
  setUserRole,
  updateProvider,
  updateUser,
};
