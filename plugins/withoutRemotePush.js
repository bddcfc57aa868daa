const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always asks for Apple's push service. Our alerts are local, and a free Apple account cannot sign for it. */
module.exports = function withoutRemotePush(config) {
    return withEntitlementsPlist(config, (entitled) => {
        delete entitled.modResults['aps-environment'];
        return entitled;
    });
};
