import { MAX_SHARE_LINK_COUNT, type ShareLink } from '@sameway/contracts';

/** A null `contactId` is the link for the share sheet and the clipboard. */
export const hasLinkFor = (links: readonly ShareLink[], contactId: string | null): boolean =>
  links.some((link) => link.contactId === contactId);

/** At the limit, only a link that already exists can be sent again. */
export const canShareWith = (links: readonly ShareLink[], contactId: string | null): boolean =>
  links.length < MAX_SHARE_LINK_COUNT || hasLinkFor(links, contactId);
