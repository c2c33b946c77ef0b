import { z } from 'zod';
import { defineAsyncMethod } from '../native-method';

/** The runtime permissions that the manifests declare. Android denies any other without asking. */
const permissionSchema = z.enum([
  'android.permission.ACCESS_MEDIA_LOCATION',
  'android.permission.RECORD_AUDIO',
]);

/** Follows React Native's PermissionsModule.kt. */
export class FakePermissions {
  /** What the user answers in the system's dialog. */
  answer: 'granted' | 'denied' = 'granted';
  dialogCount = 0;
  readonly grantedPermissions = new Set<string>();

  readonly module = {
    checkPermission: defineAsyncMethod([permissionSchema], permission =>
      this.grantedPermissions.has(permission),
    ),
    requestPermission: defineAsyncMethod([permissionSchema], permission => {
      if (this.grantedPermissions.has(permission)) return 'granted';
      this.dialogCount++;
      if (this.answer === 'granted') this.grantedPermissions.add(permission);
      return this.answer;
    }),
  };
}
