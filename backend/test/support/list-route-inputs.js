// Prints every route with the inputs that its handler takes, read from Nest's own metadata.
const { PATH_METADATA, ROUTE_ARGS_METADATA } = require('@nestjs/common/constants');
const { RouteParamtypes } = require('@nestjs/common/enums/route-paramtypes.enum');
const { NestFactory } = require('@nestjs/core');
const { AppModule } = require('../../dist/app.module');

function routesOf(Controller) {
  const pathOf = (target) => Reflect.getMetadata(PATH_METADATA, target);
  return Object.getOwnPropertyNames(Controller.prototype)
    .filter((method) => method !== 'constructor' && pathOf(Controller.prototype[method]))
    .map((method) => ({
      name: `${Controller.name}.${method}`,
      path: `${pathOf(Controller)}/${pathOf(Controller.prototype[method])}`,
      inputs: Object.entries(
        Reflect.getMetadata(ROUTE_ARGS_METADATA, Controller, method) ?? {},
      ).map(([key, { data, pipes }]) => ({
        source: RouteParamtypes[key.split(':')[0]],
        name: data,
        isValidated: pipes.length > 0,
      })),
    }));
}

AppModule.forSettings({ SANDBOX: true }).then(async (root) => {
  const app = await NestFactory.create(root, { preview: true, logger: false });
  const modules = [...app.container.getModules().values()];
  const controllers = modules.flatMap((module) => [...module.controllers.keys()]);
  console.log(JSON.stringify(controllers.flatMap(routesOf)));
});
