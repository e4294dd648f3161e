import { createNumberSchema } from '../../components/form/fieldSchemas';
import { MAX_QUANTITY } from '../../domain/limits';

export const quantitySchema = createNumberSchema({ isPositive: true, max: MAX_QUANTITY });
