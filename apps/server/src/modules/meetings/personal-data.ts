import type { PersonalDataRules } from '../../core/features/personal-data-rules.ts';
import { selectOwnFiles } from '../../core/files/personal-data.ts';

/** Motions, delivery records and voting lists are the association's legal records, so an account deletion keeps them. */
export const meetingsPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    meetingItems: database
      .selectFrom('meetingItems')
      .select(['id', 'meetingId', 'title', 'description', 'proposerName', 'reply', 'createdAt'])
      .where('proposerMembershipId', 'in', user.membershipIds),
    meetingAnswers: database
      .selectFrom('meetingAnswers')
      .selectAll()
      .where('membershipId', 'in', user.membershipIds),
    files: selectOwnFiles(
      database,
      user,
      database
        .selectFrom('meetingDocuments')
        .select('fileId')
        .where('associationId', 'in', user.associationIds)
        .$asScalar(),
    ),
  }),
  // `endMembership` has deleted the answers.
  eraseRows: null,
  erasedTopics: [],
  deleteExpiredRows: null,
};
