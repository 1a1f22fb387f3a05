/** Each function returns the expected HTTP status for every actor of the scenario. */

export function allowUsers(status: number) {
  return {
    buyer: status,
    staff: status,
    otherBuyer: status,
    otherStaff: status,
    anonymous: 401,
    backoffice: 401,
  };
}

export function allowEveryone(status: number) {
  return { ...allowUsers(status), anonymous: status, backoffice: status };
}

export function allowBuyer(status: number) {
  return { ...allowUsers(404), buyer: status };
}

export function allowStaff(status: number) {
  return { ...allowUsers(404), staff: status };
}

/** For a route that acts on the caller's own location. */
export function allowAnyStaff(status: number) {
  return { ...allowStaff(status), otherStaff: status };
}

export function allowBackoffice(status: number) {
  return { ...allowUsers(401), backoffice: status };
}
