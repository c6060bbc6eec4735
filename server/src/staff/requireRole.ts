import {ApiError, roleAllows, type Role} from '@countermark/contract';
import type {StaffMemberEntity} from './staffMember.entity';

export function requireRole(
  member: StaffMemberEntity | null,
  needed: Role,
): void {
  if (!member || member.deactivatedAt) {
    throw new ApiError(
      'forbidden',
      'You are not on this team any more. Ask the owner.',
    );
  }
  if (!roleAllows(member.role, needed)) {
    throw new ApiError(
      'forbidden',
      `This needs the ${needed} role. Ask someone who has it.`,
    );
  }
}
