export interface Tables {}

export interface ServerParts {}
