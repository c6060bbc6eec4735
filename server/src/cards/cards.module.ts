import {Module} from '@nestjs/common';
import {ProgramsModule} from '../programs/programs.module';
import {CardsController} from './cards.controller';
import {CardsService} from './cards.service';

@Module({
  imports: [ProgramsModule],
  controllers: [CardsController],
  providers: [CardsService],
  exports: [CardsService],
})
export class CardsModule {}
