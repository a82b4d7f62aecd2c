import type { ACCOUNT_ROUTES, OperatorLinks } from '@sameway/contracts';
import { getAccount } from '../../core/accounts/accountAccess';
import type { AccountDependencies } from '../../core/accounts/accountDependencies';
import { deleteAccount } from '../../core/accounts/deleteAccount';
import { exportAccount } from '../../core/accounts/exportAccount';
import { addCardLabel, removeCardLabel, setDefaultPaymentMethod } from '../../core/accounts/paymentMethods';
import { setUserPhoto, setVehiclePhoto } from '../../core/accounts/photos';
import {
  changePhone,
  getUser,
  saveVehicle,
  updatePrivacyPrefs,
  updateProfile,
} from '../../core/accounts/profile';
import { addSavedAddress, removeSavedAddress, updateSavedAddress } from '../../core/accounts/savedAddresses';
import {
  addTrustedContact,
  removeTrustedContact,
  updateTrustedContact,
} from '../../core/accounts/trustedContacts';
import { endSession, refreshSession, startSession } from '../../core/auth/sessions';
import { sendCode } from '../../core/auth/signInCodes';
import type { RateLimiter } from '../rateLimit/createRateLimiter';
import { toSinglePage, type RouteHandlers } from './routeHandlers';

export const createAccountHandlers = (
  dependencies: AccountDependencies,
  rateLimiter: RateLimiter,
  operatorLinks: OperatorLinks,
): RouteHandlers<keyof typeof ACCOUNT_ROUTES> => {
  const { paymentMethods, trustedContacts, savedAddresses } = dependencies.database;
  return {
    getOperatorLinks: () => operatorLinks,

    requestCode: async ({ body: { phone } }) => {
      await rateLimiter.consume('codeRequestsPerPhone', phone);
      try {
        await sendCode(dependencies, phone);
      } catch (error) {
        await rateLimiter.refund('codeRequestsPerPhone', phone);
        throw error;
      }
    },
    verifyCode: ({ body }) => startSession(dependencies, body),
    refreshTokens: ({ body }) => refreshSession(dependencies, body.refreshToken),
    signOut: ({ body }) => endSession(dependencies, body.refreshToken),

    getUser: ({ userId }) => getUser(dependencies, userId),
    updateProfile: ({ userId, body }) => updateProfile(dependencies, userId, body),
    changePhone: ({ userId, body }) => changePhone(dependencies, userId, body),
    deleteAccount: ({ userId }) => deleteAccount(dependencies, userId),
    exportData: ({ userId }) => exportAccount(dependencies, userId),
    getPrivacyPrefs: async ({ userId }) => (await getAccount(dependencies, userId)).privacy,
    updatePrivacyPrefs: ({ userId, body }) => updatePrivacyPrefs(dependencies, userId, body),
    saveVehicle: ({ userId, body }) => saveVehicle(dependencies, userId, body),

    uploadUserPhoto: ({ userId, body }) => setUserPhoto(dependencies, userId, body),
    deleteUserPhoto: ({ userId }) => setUserPhoto(dependencies, userId, null),
    uploadVehiclePhoto: ({ userId, body }) => setVehiclePhoto(dependencies, userId, body),
    deleteVehiclePhoto: ({ userId }) => setVehiclePhoto(dependencies, userId, null),

    listPaymentMethods: async ({ userId }) => toSinglePage(await paymentMethods.listByUser(userId)),
    addCardLabel: ({ userId, body }) => addCardLabel(dependencies, userId, body.label),
    setDefaultPaymentMethod: ({ userId, params }) => setDefaultPaymentMethod(dependencies, userId, params.id),
    removeCardLabel: ({ userId, params }) => removeCardLabel(dependencies, userId, params.id),

    listTrustedContacts: async ({ userId }) => toSinglePage(await trustedContacts.listByUser(userId)),
    addTrustedContact: ({ userId, body }) => addTrustedContact(dependencies, userId, body),
    updateTrustedContact: ({ userId, params, body }) =>
      updateTrustedContact(dependencies, userId, { ...params, ...body }),
    removeTrustedContact: ({ userId, params }) => removeTrustedContact(dependencies, userId, params.id),

    listSavedAddresses: async ({ userId }) => toSinglePage(await savedAddresses.listByUser(userId)),
    addSavedAddress: ({ userId, body }) => addSavedAddress(dependencies, userId, body),
    updateSavedAddress: ({ userId, params, body }) =>
      updateSavedAddress(dependencies, userId, { ...params, ...body }),
    removeSavedAddress: ({ userId, params }) => removeSavedAddress(dependencies, userId, params.id),
  };
};
