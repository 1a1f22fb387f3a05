import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { IsIn, IsUUID } from 'class-validator';
import { Access } from '../../../server/src/common/access.ts';
import { DevPorts } from '../dev-ports.ts';
import { BUYER_OUTCOMES, type BuyerOutcome, DevPaymentsService } from './dev-payments.service.ts';
import { GATEWAY_MODES, type GatewayMode } from './fake-payment-gateway.ts';

class PaymentOutcomeDto {
  @IsUUID()
  orderId!: string;

  @IsIn(BUYER_OUTCOMES)
  outcome!: BuyerOutcome;
}

class GatewayModeDto {
  @IsIn(GATEWAY_MODES)
  mode!: GatewayMode;
}

@Controller('dev')
@Access('public')
export class DevPaymentsController {
  constructor(
    private readonly ports: DevPorts,
    private readonly devPayments: DevPaymentsService,
  ) {}

  @Post('payments')
  @HttpCode(200)
  async simulateOutcome(@Body() body: PaymentOutcomeDto): Promise<PaymentOutcomeDto> {
    await this.devPayments.simulateOrderOutcome(body.orderId, body.outcome);
    return body;
  }

  @Get('kaspi')
  getGatewayMode(): GatewayModeDto {
    return { mode: this.ports.paymentGateway.mode };
  }

  @Post('kaspi')
  @HttpCode(200)
  setGatewayMode(@Body() body: GatewayModeDto): GatewayModeDto {
    this.ports.paymentGateway.mode = body.mode;
    return this.getGatewayMode();
  }
}
