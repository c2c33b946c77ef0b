import { writeAndroidIcons } from './android';
import { writeIosIcons } from './ios';

await writeIosIcons();
await writeAndroidIcons();
