import type {Role} from '@countermark/contract';
import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
} from '@nestjs/common';
import {ApiExtension, ApiSecurity} from '@nestjs/swagger';
import type {FastifyRequest} from 'fastify';

/** A role means a paired phone with someone of at least that role signed in. */
export type AccessRule = 'open' | 'ownerToken' | 'device' | Role;

export interface OwnerCaller {
  businessId: string;
}

export interface DeviceCaller {
  businessId: string;
  deviceId: string;
}

export interface StaffCaller extends DeviceCaller {
  staffId: string;
}

export interface GuardedRequest extends FastifyRequest {
  caller?: OwnerCaller | DeviceCaller | StaffCaller;
}

export const ACCESS_RULE = Symbol('AccessRule');

function credentialsFor(rule: AccessRule): Record<string, string[]> {
  switch (rule) {
    case 'open':
      return {};
    case 'ownerToken':
      return {ownerToken: []};
    case 'device':
      return {deviceSecret: [], deviceId: []};
    default:
      return {deviceSecret: [], deviceId: [], staffId: []};
  }
}

/** Who may call a route. A route without it lets nobody in. */
export function Access(rule: AccessRule): MethodDecorator & ClassDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_RULE, rule),
    ApiSecurity(credentialsFor(rule)),
    ApiExtension('x-access', rule),
  );
}

/** Whoever the guard let in. */
export const Caller = createParamDecorator(
  (_data, context) =>
    context.switchToHttp().getRequest<GuardedRequest>().caller,
);
