<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#0068DB</color>
</resources>
