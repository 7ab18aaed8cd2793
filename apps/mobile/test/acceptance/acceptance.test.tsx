// One test file for all 12 checks, because Jest loads the whole app again for each file.
import { setUpServer } from '../set-up-server.ts';
import './01-new-resident-sign-in.tsx';
import './02-posting.tsx';
import './03-hearts-and-bookmarks.tsx';
import './04-booking-conflict.tsx';
import './05-booking-limit.tsx';
import './06-rut-cleaning-order.tsx';
import './07-invalid-id-number.tsx';
import './08-fee-payment.tsx';
import './09-guest-access.tsx';
import './10-gateway-timeout.tsx';
import './11-contact-visibility.tsx';
import './12-fault-report.tsx';

setUpServer();
