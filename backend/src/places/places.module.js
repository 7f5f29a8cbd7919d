import { Module } from '@nestjs/common';
import { Gazetteer } from './gazetteer';
import { PlacesController } from './places.controller';
import { PlacesService } from './places.service';

@Module({
  controllers: [PlacesController],
  providers: [Gazetteer, PlacesService],
  exports: [Gazetteer],
})
export class PlacesModule {}
