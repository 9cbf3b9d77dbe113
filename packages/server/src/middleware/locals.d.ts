// The values that middleware passes to routes in `response.locals`.
import type { Session } from '../services/accounts/sessions';
import type { FleetUser } from '../services/fleets/access';

declare global {
  namespace Express {
    interface Locals {
      /** Set by requireSession. */
      session: Session;
      /** Set by requireFleetMember. */
      caller: FleetUser;
      /** Set by markAnonymous. */
      isAnonymous?: boolean;
    }
  }
}
