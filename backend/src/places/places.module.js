import { Module } from '@nestjs/common';
import { Gazetteer } from './gazetteer';
import { LocalGeocoder } from './local-geocoder';

@Module({ providers: [Gazetteer, LocalGeocoder], exports: [Gazetteer, LocalGeocoder] })
export class PlacesModule {}
