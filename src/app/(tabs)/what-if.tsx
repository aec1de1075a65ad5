export { WhatIfScreen as default } from '@/features/what-if/WhatIfScreen';
