import type { Permission } from '@brf/contract/protocol/access';
import { sql, type RawBuilder } from 'kysely';
import type { Letter } from '../../infrastructure/pdf/printed-document.ts';
import type { NewNotification } from '../notifications/send-notifications.ts';

export const LETTER_PERMISSIONS = ['manage_content', 'manage_finance'] satisfies Permission[];

export interface Addressees {
  householdIds: string[];
  /**
   * `residents` reaches each household once, and `payers` does so also after it has moved out.
   * `owners` reaches each of its owners.
   */
  to: 'residents' | 'payers' | 'owners';
  /**
   * With `owners`, makes it a formal notice. Each person is then reached once, and by letter unless
   * they have consented and the association `allowsElectronic`.
   */
  formal?: { allowsElectronic: boolean };
}

/** In Swedish, since a recipient without an account has no language setting. */
export type LetterContent = Pick<Letter, 'heading' | 'subtitle' | 'action' | 'blocks'> &
  Partial<Pick<Letter, 'sender'>>;

export interface NoticeContent extends Pick<NewNotification, 'getText'> {
  letter: LetterContent;
  /** Stored files. An e-mail has them attached, and a letter names them. */
  attachmentIds: string[];
  /** An e-mail has the letter as a PDF. */
  attachesLetter?: boolean;
}

export interface Notice extends NoticeContent, Omit<NewNotification, 'recipients'> {
  /** The record that the notice is about. A report covers the notices that share it. */
  sourceId: string;
  addressees: Addressees;
  /** Needed to see and print the notice's letters. */
  permission: (typeof LETTER_PERMISSIONS)[number];
  /** Further members who get the notification. They are not part of the report. */
  copyMembershipIds?: string[];
}

/** What a delivery stores until its e-mail is sent or its letter is delivered. */
export interface StoredContent extends Omit<NoticeContent, 'getText'> {
  mail: { title: string; body: string };
}

export function serialiseContent({
  getText,
  letter,
  attachmentIds,
  attachesLetter,
}: NoticeContent): string {
  const content: StoredContent = { mail: getText('sv'), letter, attachmentIds, attachesLetter };
  return JSON.stringify(content);
}

export function selectStoredContent(): RawBuilder<StoredContent> {
  return sql`deliveries.content`;
}

/** For a notice whose letter has the same title and text as its notification. */
export function createPlainContent(getText: NoticeContent['getText']): NoticeContent {
  const { title, body } = getText('sv');
  return {
    getText,
    letter: { heading: title, blocks: [{ type: 'paragraph', text: body }] },
    attachmentIds: [],
  };
}
