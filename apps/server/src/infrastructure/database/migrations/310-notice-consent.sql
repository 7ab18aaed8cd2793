-- The day on which the person consented to electronic notices of general meetings.
alter table persons add column notice_consent_on date;

alter type letter_reason add value 'no_consent';
